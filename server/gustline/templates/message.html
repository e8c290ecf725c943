{# A heading, a sentence and at most one button: a link (`link_url`) or a POST to the same address. #}
{% extends "page.html" %}
{% block title %}{{ heading }} · Gustline{% endblock %}
{% block content %}
<section class="card message">
  <h1>{{ heading }}</h1>
  <p>{{ text }}</p>
  {% if link_url is defined %}
  <a class="button" href="{{ link_url }}">{{ button_label }}</a>
  {% elif button_label is defined %}
  <form method="post"><button class="button">{{ button_label }}</button></form>
  {% endif %}
</section>
{% endblock %}
