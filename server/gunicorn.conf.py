"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the process count, and PORT the port."""

from psycogreen.gevent import patch_psycopg

from gustline.garbage_collection import configure_garbage_collector

wsgi_app = "gustline.wsgi:app"
worker_class = "gevent"
# Each open socket takes one connection.
worker_connections = 10_000
# gunicorn's access log would hold the tokens in tracking links and station uploads; the application logs requests.
accesslog = None
# gunicorn would otherwise open a control socket in the user's home directory, at one path for every server.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Other greenlets run while psycopg2 waits for PostgreSQL.
    patch_psycopg()
    configure_garbage_collector()
