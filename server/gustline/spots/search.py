"""Finds spots by name, distance and conditions."""

from difflib import get_close_matches

from sqlalchemy import ColumnElement, Select, func, or_, select

from gustline.clock import get_now
from gustline.database import get_db
from gustline.geography import is_within_distance, select_chord
from gustline.spots.models import Spot, SpotWord
from gustline.spots.schemas import SpotSearchQuery
from gustline.spots.service import select_is_open

MAX_WORD_COUNT = 6
TRIGRAM_LENGTH = 3
MIN_CORRECTABLE_LENGTH = 4
# Two swapped letters in a six-letter word leave a trigram similarity of 0.27.
MIN_TRIGRAM_SIMILARITY = 0.25
MIN_SPELLING_SIMILARITY = 0.75
CANDIDATE_WORD_COUNT = 20
MAX_SORTED_MATCH_COUNT = 2000


def find_spots(query: SpotSearchQuery) -> list[Spot]:
    """Return the spots that match every word of `query.text`, nearest first, else those that match its corrections."""
    words = _split_into_words(query.text)
    if query.text and not words:
        return []
    spots = _list_spots(query, [_contains_word(word) for word in words])
    if spots or not words:
        return spots
    conditions = [or_(*map(_contains_word, [word, *_find_corrections(word)])) for word in words]
    return _list_spots(query, conditions)


def _list_spots(query: SpotSearchQuery, text_conditions: list[ColumnElement[bool]]) -> list[Spot]:
    statement = _select_filtered_spots(query).where(*text_conditions)
    if query.origin is None:
        return list(get_db().scalars(statement.order_by(Spot.id)))
    chord = select_chord(Spot.lat, Spot.lon, query.origin)
    if text_conditions:
        match_count = _count_matches(text_conditions)
        if match_count == 0:
            return []
        if match_count < MAX_SORTED_MATCH_COUNT:
            # Adding 0 rules out the position index, which reads most of the table when the matches are far away.
            chord += 0
    return list(get_db().scalars(statement.order_by(chord)))


def _count_matches(text_conditions: list[ColumnElement[bool]]) -> int:
    """Count up to MAX_SORTED_MATCH_COUNT."""
    matches = select(Spot.id).where(*text_conditions).limit(MAX_SORTED_MATCH_COUNT).subquery()
    return get_db().execute(select(func.count()).select_from(matches)).scalar_one()


def _select_filtered_spots(query: SpotSearchQuery) -> Select[Spot]:
    origin = query.origin
    statement = select(Spot)
    if origin and query.max_distance_km:
        statement = statement.where(is_within_distance(Spot.lat, Spot.lon, origin, query.max_distance_km * 1000))
    if query.water_types:
        statement = statement.where(Spot.water_type.in_(query.water_types))
    if query.levels:
        statement = statement.where(Spot.level.in_(query.levels))
    if query.is_open_now:
        statement = statement.where(select_is_open(get_now()))
    return statement.limit(query.limit)


def _split_into_words(text: str) -> list[str]:
    if not text:
        return []
    normalized_text: str = get_db().execute(select(func.normalize_search_text(text))).scalar_one()
    return normalized_text.split()[:MAX_WORD_COUNT]


def _contains_word(word: str) -> ColumnElement[bool]:
    """Match a word shorter than a trigram only as a prefix, which the index can serve."""
    return Spot.search_text.like(f"% {word}%" if len(word) < TRIGRAM_LENGTH else f"%{word}%")


def _find_corrections(word: str) -> list[str]:
    """Return the closest spellings of `word`, or none if it is short or is itself a known word."""
    if len(word) < MIN_CORRECTABLE_LENGTH or get_db().get(SpotWord, word) is not None:
        return []
    get_db().execute(select(func.set_config("pg_trgm.similarity_threshold", str(MIN_TRIGRAM_SIMILARITY), True)))
    candidates = get_db().scalars(
        select(SpotWord.word)
        .where(SpotWord.word.bool_op("%")(word))
        .order_by(func.similarity(SpotWord.word, word).desc())
        .limit(CANDIDATE_WORD_COUNT)
    )
    return get_close_matches(word, list(candidates), cutoff=MIN_SPELLING_SIMILARITY)
