"""A prefilter for searches of several words.

A GIN index stores no positions, so it returns every restaurant that has "tajine" in one name and
"chocolat" in another, and each of them is then read. The lexeme `cho+taj` records that two terms
share a name. A restaurant that matches the search always matches its pair query.
"""

from collections.abc import Iterable
from itertools import combinations, product

from houma.search.terms import list_terms, parse_query

KEY_LENGTH = 3
MAX_PAIR_COUNT = 5000
# Stands for the pairs of a menu that has too many to index, and matches every pair query.
WILDCARD_LEXEME = "'*'"


def build_pair_lexeme(keys: Iterable[str]) -> str:
    return f"'{'+'.join(sorted(keys))}'"


def build_pair_vector(names: Iterable[str]) -> str:
    lexemes: set[str] = set()
    for name in names:
        keys = {term[:KEY_LENGTH] for term in list_terms(name) if len(term) >= KEY_LENGTH}
        lexemes.update(map(build_pair_lexeme, combinations(keys, 2)))
        if len(lexemes) > MAX_PAIR_COUNT:
            return WILDCARD_LEXEME
    return " ".join(lexemes)


def build_pair_query(text: str) -> str | None:
    """Return None unless `text` has two words of at least `KEY_LENGTH` letters."""
    key_sets = [
        {term[:KEY_LENGTH] for term in word.prefixes + word.synonyms} for word in parse_query(text)
    ]
    full_key_sets = [keys for keys in key_sets if min(map(len, keys)) == KEY_LENGTH]
    conditions = [
        f"({' | '.join(map(build_pair_lexeme, product(first_keys, second_keys)))})"
        for first_keys, second_keys in combinations(full_key_sets, 2)
        # Two words with a common key can match one term, which forms no pair.
        if first_keys.isdisjoint(second_keys)
    ]
    return f"{WILDCARD_LEXEME} | {' & '.join(conditions)}" if conditions else None
