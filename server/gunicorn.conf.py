"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the process count, and PORT the port."""

import gc

from psycogreen.gevent import patch_psycopg

wsgi_app = "gustline.wsgi:app"
worker_class = "gevent"
# Each open socket takes one connection.
worker_connections = 10_000
# gunicorn's access log would hold the tokens in tracking links and station uploads; the application logs requests.
accesslog = None


def post_worker_init(_worker: object) -> None:
    # Other greenlets run while psycopg2 waits for PostgreSQL.
    patch_psycopg()
    # A full collection would walk every object of the loaded application, and stall a request for tens of ms.
    gc.freeze()
    gc.set_threshold(50_000)
