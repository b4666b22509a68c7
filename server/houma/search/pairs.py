"""A prefilter for searches of several words.

A GIN index stores no positions, so it returns every restaurant that has "tajine" in one name and
"chocolat" in another, and each of them is then read. The lexemes `taj+choc` and `cho+taji` record
that two terms share a name. A restaurant that matches a search always matches its pair query.
"""

from collections.abc import Iterable
from itertools import permutations, product

from houma.search.terms import list_terms, parse_query

FIRST_KEY_LENGTH = 3
SECOND_KEY_LENGTH = 4
# Further words would slow the index scan more than they narrow it.
MAX_PAIRED_WORD_COUNT = 3
MAX_PAIR_COUNT = 10_000
# Stands for the pairs of a menu that has too many to index, and matches every pair query.
WILDCARD_LEXEME = "'*'"


def build_pair_lexemes(first_terms: Iterable[str], second_terms: Iterable[str]) -> set[str]:
    return {
        f"'{first[:FIRST_KEY_LENGTH]}+{second[:SECOND_KEY_LENGTH]}'"
        for first, second in product(first_terms, second_terms)
    }


def build_pair_vector(names: Iterable[str]) -> str:
    """Pair each term with itself too, because two words of a search can match one term."""
    lexemes: set[str] = set()
    for terms in map(list_terms, names):
        long_terms = [term for term in terms if len(term) >= FIRST_KEY_LENGTH]
        lexemes |= build_pair_lexemes(long_terms, terms)
        if len(lexemes) > MAX_PAIR_COUNT:
            return WILDCARD_LEXEME
    return " ".join(lexemes)


def build_pair_query(text: str) -> str | None:
    """Return None unless `text` has several words, one of at least `FIRST_KEY_LENGTH` letters."""
    words = [word.prefixes + word.synonyms for word in parse_query(text)[:MAX_PAIRED_WORD_COUNT]]
    conditions = [
        " | ".join(f"{lexeme}:*" for lexeme in build_pair_lexemes(first_terms, second_terms))
        for first_terms, second_terms in permutations(words, 2)
        if min(map(len, first_terms)) >= FIRST_KEY_LENGTH
    ]
    return f"{WILDCARD_LEXEME} | ({') & ('.join(conditions)})" if conditions else None
