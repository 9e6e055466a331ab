"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.application import build_development_settings, create_app_with_stand_ins
from dev.databases import DEFAULT_POSTGRES_URL

document = create_app_with_stand_ins(build_development_settings(DEFAULT_POSTGRES_URL)).openapi()
(Path(__file__).parent.parent / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")
