"""Text for mail, notifications and web pages, from the gettext catalogues in `locale/`."""

from functools import cache
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path
from typing import get_args

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from flask import request
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from gustline.schemas import Language

SOURCE_LANGUAGE = "en"
CATALOGUE_DIRECTORY = Path(__file__).parent / "locale"


@cache
def load_translations(language: str) -> NullTranslations:
    catalogue_path = CATALOGUE_DIRECTORY / f"{language}.po"
    if not catalogue_path.exists():
        return NullTranslations()
    compiled_catalogue = BytesIO()
    with catalogue_path.open("rb") as file:
        write_mo(compiled_catalogue, read_po(file))
    return GNUTranslations(BytesIO(compiled_catalogue.getvalue()))


def get_request_language() -> str:
    """Return the supported language that best matches the request's Accept-Language header."""
    return request.accept_languages.best_match(get_args(Language), default=SOURCE_LANGUAGE)


def render_translated_template(name: str, *, language: str, **context: object) -> str:
    """Render `templates/<name>`. Values are escaped in `.html` templates."""
    return _create_template_environment(language).get_template(name).render(language=language, **context)


@cache
def _create_template_environment(language: str) -> Environment:
    environment = Environment(
        loader=PackageLoader("gustline"),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        extensions=["jinja2.ext.i18n"],
    )
    environment.install_gettext_translations(load_translations(language), newstyle=True)  # type: ignore[attr-defined]
    return environment
