"""The fake fitness platform on a loopback port, and the steps that link a rider to it."""

import html
import re
from contextlib import contextmanager
from threading import Thread

import requests
from flask import Flask
from werkzeug.serving import make_server

from dev.fitness_platform import FakeFitnessPlatform, build_platform_settings


@contextmanager
def serve_fitness_platform(settings):
    platform, platform_app = FakeFitnessPlatform(), Flask("platform")
    platform.register_routes(platform_app)
    server = make_server("127.0.0.1", 0, platform_app)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    settings.fitness_a = build_platform_settings(name="Stride", server_url=f"http://127.0.0.1:{server.port}")
    try:
        yield platform
    finally:
        server.shutdown()


def find_button_link(page):
    return html.unescape(re.search(r'class="button" href="([^"]+)"', page.text)[1])


def get_callback_url(rider):
    return find_button_link(requests.get(rider.post("/api/linked-services/fitnessA/authorization").json["url"]))


def get_ticket(rider, callback_url):
    return find_button_link(rider.application.test_client().get(callback_url)).rpartition("/")[2]


def connect_platform(rider):
    return rider.post("/api/linked-services", json={"ticket": get_ticket(rider, get_callback_url(rider))})
