"""Adds, removes and lists the staff of the console at /admin. Reads DATABASE_URL."""

import argparse
import asyncio
import sys
from typing import get_args

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from app.admin import staff
from app.admin.models import StaffRole
from app.auth.schemas import Email
from app.config import DatabaseSettings
from app.database import Database


def parse_email(text: str) -> str:
    return TypeAdapter[str](Email).validate_python(text)


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m app.admin", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    add_command = commands.add_parser("add", help="add a staff member, or change their role")
    add_command.add_argument("email", type=parse_email)
    add_command.add_argument("role", choices=get_args(StaffRole.__value__))
    remove_command = commands.add_parser("remove", help="remove a staff member and their sessions")
    remove_command.add_argument("email", type=parse_email)
    commands.add_parser("list", help="print each staff member's address and role")
    return parser


async def run_command(session: AsyncSession, arguments: argparse.Namespace) -> str:
    if arguments.command == "add":
        await staff.save_staff_member(session, arguments.email, arguments.role)
        return f"{arguments.email} has the role {arguments.role}"
    if arguments.command == "remove":
        if not await staff.remove_staff_member(session, arguments.email):
            sys.exit(f"No staff member has the address {arguments.email}")
        return f"Removed {arguments.email}"
    members = await staff.list_staff_members(session)
    return "\n".join(f"{member.email}\t{member.role}" for member in members)


async def main() -> None:
    arguments = build_parser().parse_args()
    database = Database(DatabaseSettings().database_url)
    try:
        async with database.open_transaction() as session:
            output = await run_command(session, arguments)
        print(output)
    finally:
        await database.engine.dispose()


if __name__ == "__main__":
    asyncio.run(main())
