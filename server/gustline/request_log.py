"""Logs each request by its route pattern, so that tokens in paths and query strings never reach a log."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger("gustline.request")


def init_request_log(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_request)


def _record_start_time() -> None:
    g.request_start_time = time.perf_counter()


def describe_request() -> str:
    return f"{request.method} {request.url_rule or '(unknown route)'}"


def _log_request(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    logger.info("%s %d %.0f ms", describe_request(), response.status_code, duration_ms)
    return response
