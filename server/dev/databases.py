"""Creates, migrates and drops development and test databases.

Usage: python -m dev.databases address|check|drop NAME
"""

import argparse
import os
import sys
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_POSTGRES_URL = "postgresql:///postgres"
PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the PostgreSQL server that DATABASE_URL names."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_POSTGRES_URL))
    return url.set(drivername="postgresql", database=database_name).render_as_string(False)


def print_database_url(database_name: str) -> None:
    print(build_database_url(database_name))


def connect_to_postgres() -> psycopg.Connection:
    try:
        return psycopg.connect(build_database_url("postgres"), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError:
        sys.exit(
            "PostgreSQL is unreachable: start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432 (a user that may create databases)."
        )


def build_alembic_config(database_name: str) -> Config:
    return Config(
        toml_file=PYPROJECT_PATH, attributes={"database_url": build_database_url(database_name)}
    )


def prepare_database(database_name: str) -> str:
    """Create `database_name` if it is missing, migrate it, and return its address."""
    with connect_to_postgres() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
    command.upgrade(build_alembic_config(database_name), "head")
    return build_database_url(database_name)


def check_migrations(database_name: str) -> None:
    """Run `alembic check` on a new database, which fails if a model has no migration."""
    drop_database(database_name)
    prepare_database(database_name)
    command.check(build_alembic_config(database_name))
    drop_database(database_name)


def drop_database(database_name: str) -> None:
    with connect_to_postgres() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(database_name)))


def main() -> None:
    actions = {"address": print_database_url, "check": check_migrations, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=actions)
    parser.add_argument("database_name")
    arguments = parser.parse_args()
    actions[arguments.action](arguments.database_name)


if __name__ == "__main__":
    main()
