"""Creates the accounts of dev/demoRiders.json."""

import json
from datetime import timedelta
from pathlib import Path

from gustline.accounts.passwords import hash_password
from gustline.accounts.schemas import AccountChanges
from gustline.accounts.service import apply_account_changes, create_user, find_user_by_email
from gustline.clock import get_now

DEMO_RIDERS_PATH = Path(__file__).parents[2] / "dev" / "demoRiders.json"


def seed_demo_riders() -> None:
    demo = json.loads(DEMO_RIDERS_PATH.read_text(encoding="utf-8"))
    password_hash = hash_password(demo["password"])
    for rider in demo["riders"]:
        if find_user_by_email(rider["email"]):
            continue
        user = create_user(
            email=rider["email"], display_name=rider["displayName"], language="en", password_hash=password_hash
        )
        changes = AccountChanges.model_validate({"timeZone": "Europe/Madrid", "isOnboarded": True, **rider})
        apply_account_changes(user=user, changes=changes)
        user.email_verified_at = get_now()
        user.role = rider.get("role", "rider")
        user.premium_until = get_now() + timedelta(days=365) if rider.get("isPremium") else None
