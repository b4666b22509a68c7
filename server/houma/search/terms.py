"""Builds the `tsvector` and `tsquery` literals of search, independently of the database locale."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from houma.search.synonyms import SYNONYM_GROUPS

MAX_QUERY_WORDS = 6
MIN_SYNONYM_PREFIX_LENGTH = 3
MIN_PLURAL_LENGTH = 5
MIN_ARABIC_STEM_LENGTH = 2
ARABIC_ARTICLES = ("بال", "وال", "ال")
WORD_PATTERN = re.compile(r"[^\W_]+")
APOSTROPHE_PATTERN = re.compile("['’]")
LETTER_FOLDING = str.maketrans(
    {"ة": "ه", "ى": "ي", "ی": "ي", "ٱ": "ا", "ـ": "", "œ": "oe", "æ": "ae"}
    | dict.fromkeys("کگڭݣ", "ك")
    | {arabic_digit: str(value) for value, arabic_digit in enumerate("٠١٢٣٤٥٦٧٨٩")}
)
# People type "tajine de poulet" for a dish named "Tajine au poulet".
STOP_WORDS = frozenset(
    ["a", "au", "aux", "avec", "d", "de", "des", "du", "et", "l", "la", "le", "les", "و", "مع"]
)


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents, vowel marks and letter variants."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    letters = (letter for letter in decomposed if unicodedata.category(letter) not in ("Mn", "Cf"))
    return WORD_PATTERN.findall("".join(letters).translate(LETTER_FOLDING))


def strip_article(word: str) -> str:
    for article in ARABIC_ARTICLES:
        if word.startswith(article) and len(word) - len(article) >= MIN_ARABIC_STEM_LENGTH:
            return word.removeprefix(article)
    return word


def list_terms(name: str) -> set[str]:
    # "M'semen" is also typed as one word.
    words = split_words(f"{name} {APOSTROPHE_PATTERN.sub('', name)}")
    return {*words, *map(strip_article, words)}


def build_search_vector(names: Sequence[str]) -> str:
    """Give the words of each name one shared position, which `<0>` in a query requires."""
    positions_by_term: dict[str, list[str]] = defaultdict(list)
    for position, name in enumerate(names, start=1):
        for term in list_terms(name):
            positions_by_term[term].append(str(position))
    return " ".join(
        f"'{term}':{','.join(positions)}" for term, positions in positions_by_term.items()
    )


FOLDED_SYNONYM_GROUPS = [split_words(group) for group in SYNONYM_GROUPS]


class QueryWord(NamedTuple):
    """Matches a term that starts with one of `prefixes` or equals one of `synonyms`."""

    prefixes: list[str]
    synonyms: list[str]


def expand_word(word: str) -> QueryWord:
    stem = strip_article(word)
    is_long = len(stem) >= MIN_SYNONYM_PREFIX_LENGTH
    singular = stem.removesuffix("s") if len(stem) >= MIN_PLURAL_LENGTH else stem
    synonyms = []
    for group in FOLDED_SYNONYM_GROUPS:
        if any(item in (stem, singular) or (is_long and item.startswith(stem)) for item in group):
            synonyms += group
    return QueryWord(sorted({word, singular}), synonyms)


def parse_query(text: str) -> list[QueryWord]:
    words = split_words(text)
    significant_words = [word for word in words if word not in STOP_WORDS] or words
    return list(map(expand_word, significant_words[:MAX_QUERY_WORDS]))


def build_word_query(word: QueryWord) -> str:
    alternatives = [f"'{prefix}':*" for prefix in word.prefixes]
    alternatives += [f"'{synonym}'" for synonym in word.synonyms]
    return f"({' | '.join(alternatives)})"


def build_search_query(text: str) -> str | None:
    """Match names in which each word of `text` starts a word. Return None if it has no word."""
    return " <0> ".join(map(build_word_query, parse_query(text))) or None
