"""Development entry point: prepares the database, then serves the API with stand-ins."""

import argparse
import asyncio

import uvicorn

from dev.application import create_development_app
from dev.databases import drop_database, prepare_database
from dev.sample_content import seed_sample_content


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8082)
    parser.add_argument("--database", default="alongside_dev")
    parser.add_argument("--reset", action="store_true", help="start from an empty database")
    parser.add_argument("--log-level", default="warning")
    arguments = parser.parse_args()

    if arguments.reset:
        drop_database(arguments.database)
    database_url = prepare_database(arguments.database)
    asyncio.run(seed_sample_content(database_url))
    app = create_development_app(database_url)
    uvicorn.run(
        app,
        host=arguments.host,
        port=arguments.port,
        log_level=arguments.log_level,
        timeout_graceful_shutdown=1,
    )


main()
