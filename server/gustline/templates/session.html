{% extends "page.html" %}
{% set view = session.view %}
{% set title = view.title or session.sport_name %}
{% block title %}{{ title }} · Gustline{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/session.css" />
<meta property="og:site_name" content="Gustline" />
<meta property="og:type" content="article" />
<meta property="og:url" content="{{ url }}" />
<meta property="og:title" content="{{ title }} · {{ view.owner.display_name }}" />
<meta property="og:description" content="{{ session.sport_name }}{% for metric in session.metrics[:3] %} · {{ metric.value }} {{ metric.unit }}{% endfor %}" />
<meta property="og:image" content="{{ url }}/card.png" />
<meta name="twitter:card" content="summary_large_image" />
{% endblock %}
{% block content %}
{% if session.has_trace %}
<figure class="trace">
  <img src="/sessions/{{ view.id }}/trace.png" width="1080" height="810" alt="{{ _('The trace, coloured by speed') }}" />
  <figcaption><a href="https://www.openstreetmap.org/copyright">{{ _("© OpenStreetMap contributors") }}</a></figcaption>
</figure>
{% endif %}
<section class="heading">
  <h1>{{ title }}</h1>
  <p class="secondary">{{ [view.owner.display_name, session.sport_name, view.spot_name, session.date_text] | select | join(" · ") }}</p>
</section>
<dl class="card metrics">
  {% for metric in session.metrics %}
  <div><dt>{{ metric.label }}</dt><dd>{{ metric.value }} <small>{{ metric.unit }}</small></dd></div>
  {% endfor %}
</dl>
{% if view.photo_ids %}
<section class="photos">
  {% for photo_id in view.photo_ids %}
  <a href="/api/media/{{ photo_id }}/file"><img src="/api/media/{{ photo_id }}/thumbnail" alt="{{ _('Photo') }} {{ loop.index }}" loading="lazy" /></a>
  {% endfor %}
</section>
{% endif %}
<a class="button" href="gustline://sessions/{{ view.id }}">{{ _("Open in Gustline") }}</a>
{% endblock %}
