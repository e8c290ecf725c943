"""Finds the standard modules (`models`, `routes`, `jobs`, `commands`) of each feature package."""

import importlib
import importlib.util
import pkgutil
from types import ModuleType

import gustline


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `gustline.<feature>.<module_name>` for each feature that has one, in alphabetical order."""
    feature_names = sorted(module.name for module in pkgutil.iter_modules(gustline.__path__) if module.ispkg)
    paths = [f"gustline.{feature_name}.{module_name}" for feature_name in feature_names]
    return [importlib.import_module(path) for path in paths if importlib.util.find_spec(path)]
