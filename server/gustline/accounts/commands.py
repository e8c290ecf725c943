from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import get_args

import click
from flask import current_app
from flask.cli import AppGroup

from gustline.accounts.models import User
from gustline.accounts.schemas import Role, normalize_email
from gustline.accounts.service import find_user_by_email, publish_account_update
from gustline.clock import get_now
from gustline.database import open_transaction

commands = AppGroup("accounts", help="Change what riders cannot change themselves.")


@commands.command("grant-premium")
@click.argument("email", type=normalize_email)
@click.option("--days", "day_count", type=click.IntRange(1, 36500), required=True)
def grant_premium(email: str, day_count: int) -> None:
    """Add DAYS days of premium to the account of EMAIL."""
    with _edit_user(email) as user:
        now = get_now()
        user.premium_until = max(user.premium_until or now, now) + timedelta(days=day_count)
    click.echo(f"{email} has premium until {user.premium_until:%Y-%m-%d}")


@commands.command("set-role")
@click.argument("email", type=normalize_email)
@click.argument("role", type=click.Choice(get_args(Role)))
def set_role(email: str, role: str) -> None:
    """Make the account of EMAIL a moderator, or a rider again."""
    with _edit_user(email) as user:
        if role == "moderator" and not user.is_email_verified:
            raise click.ClickException(f"{email} is not verified, so the account may belong to someone else")
        user.role = role
    click.echo(f"{email} is now a {role}")


@contextmanager
def _edit_user(email: str) -> Iterator[User]:
    with open_transaction(current_app):
        user = find_user_by_email(email)
        if user is None:
            raise click.ClickException(f"no account has the address {email}")
        yield user
        publish_account_update(user=user)
