from itertools import product
from string import ascii_lowercase

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from houma.search.pairs import WILDCARD_LEXEME, build_pair_query, build_pair_vector
from houma.search.terms import build_search_query, build_search_vector

WORDS = ["Tajine", "tagine", "طاجين", "الدجاج", "poulet", "thé", "M'semen", "avec", "au", "7up"]
words = st.sampled_from(WORDS)
prefixes = st.builds(lambda word, length: word[:length], words, st.integers(1, 8))


def is_match(runtime, vector, query):
    statement = text("SELECT CAST(:vector AS tsvector) @@ CAST(:query AS tsquery)")
    with runtime.open_read_session() as session:
        return session.scalar(statement, {"vector": vector, "query": query})


@settings(deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(words, min_size=3, max_size=8), st.lists(prefixes, min_size=2, max_size=4))
def test_prefilter_keeps_every_match(runtime, name_words, query_words):
    names, query = [" ".join(name_words)], " ".join(query_words)
    pair_query = build_pair_query(query)

    if pair_query and is_match(runtime, build_search_vector(names), build_search_query(query)):
        assert is_match(runtime, build_pair_vector(names), pair_query)


def test_prefilter_drops_words_from_different_names(runtime):
    vector = build_pair_vector(["Tajine aux crevettes", "Crêpe au chocolat"])

    assert not is_match(runtime, vector, build_pair_query("tajine crêpe"))
    assert not is_match(runtime, vector, build_pair_query("tajine ch"))


def test_menu_with_too_many_pairs_passes_the_prefilter(runtime):
    terms = ["".join(letters) for letters in product(ascii_lowercase, repeat=3)]
    vector = build_pair_vector(" ".join(terms[start : start + 20]) for start in range(0, 1000, 20))

    assert vector == WILDCARD_LEXEME
    assert is_match(runtime, vector, build_pair_query("tajine poulet"))
