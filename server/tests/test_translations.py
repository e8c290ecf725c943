import json
import re
from pathlib import Path
from typing import get_args

import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po

import gustline
from gustline.schemas import Language
from gustline.sports.catalogue import SPORTS
from gustline.translation import CATALOGUE_DIRECTORY, SOURCE_LANGUAGE, load_translations

PACKAGE_DIRECTORY = Path(gustline.__file__).parent
APP_CATALOGUE_DIRECTORY = PACKAGE_DIRECTORY.parent.parent / "src" / "i18n"
# Only weather stations, which are not riders, receive these.
STATION_ERROR_CODES = {"invalid_reading", "invalid_station_key"}

for_each_language = pytest.mark.parametrize(
    "language", [language for language in get_args(Language) if language != SOURCE_LANGUAGE]
)


@pytest.fixture(scope="module")
def source_ids():
    """The message ids in Python and templates, and the sport names, which are looked up dynamically."""
    extracted = extract_from_dir(PACKAGE_DIRECTORY, [("**.py", "python"), ("templates/**", "jinja2")])
    return {message_id for _, _, message_id, _, _ in extracted} | {sport.name for sport in SPORTS}


def read_messages(language):
    with (CATALOGUE_DIRECTORY / f"{language}.po").open("rb") as file:
        return [message for message in read_po(file) if message.id]


def read_app_catalogue(language):
    return json.loads((APP_CATALOGUE_DIRECTORY / f"{language}.json").read_text(encoding="utf-8"))


def list_forms(text_or_plurals):
    return [text_or_plurals] if isinstance(text_or_plurals, str) else list(text_or_plurals)


def find_placeholders(text):
    return set(re.findall(r"%(?:\(\w+\))?.?", text))


@for_each_language
def test_every_message_is_translated(language, source_ids):
    messages = read_messages(language)

    translated_ids = {message.id for message in messages if all(list_forms(message.string)) and not message.fuzzy}

    assert source_ids - translated_ids == set()


@for_each_language
def test_no_translation_is_unused(language, source_ids):
    assert {message.id for message in read_messages(language)} - source_ids == set()


@for_each_language
def test_translations_keep_their_placeholders(language):
    mismatched_texts = [
        text
        for message in read_messages(language)
        for text in list_forms(message.string)
        if find_placeholders(text) != find_placeholders(list_forms(message.id)[-1])
    ]

    assert mismatched_texts == []


@pytest.mark.parametrize("language", get_args(Language))
def test_sports_have_the_same_names_as_in_the_app(language):
    names_by_id = {sport.id: load_translations(language).gettext(sport.name) for sport in SPORTS}

    assert names_by_id == read_app_catalogue(language)["sports"]


@pytest.mark.parametrize(("count", "expected_text"), [(1, "1 sesión,"), (2, "2 sesiones,")])
def test_plural_form_follows_the_count(count, expected_text):
    template = load_translations("es").ngettext(
        "Today: %(count)d session, %(distance)s in %(duration)s.",
        "Today: %(count)d sessions, %(distance)s in %(duration)s.",
        count,
    )

    assert expected_text in template % {"count": count, "distance": "5 km", "duration": "1 h"}


def test_the_app_translates_every_error_code():
    source = "".join(path.read_text(encoding="utf-8") for path in PACKAGE_DIRECTORY.rglob("*.py"))

    error_codes = set(re.findall(r'Error\(\s*"([a-z_]+)",', source)) - STATION_ERROR_CODES

    assert error_codes - read_app_catalogue(SOURCE_LANGUAGE)["errors"].keys() == set()
