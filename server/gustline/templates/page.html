<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}Gustline{% endblock %}</title>
    <link rel="icon" href="/static/icon.svg" />
    <link rel="stylesheet" href="/static/page.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}
    <main class="page">
      <header class="brand"><img src="/static/icon.svg" alt="" width="32" height="32" />Gustline</header>
      {% block content %}{% endblock %}
    </main>
    {% endblock %}
  </body>
</html>
