{# The script shows each element whose `data-status` lists the current status, and fills those with an id. #}
{% extends "page.html" %}
{% set page_title = ride.rider_name ~ " · " ~ ride.sport_name if ride else _("Live tracking") %}
{% block title %}{{ page_title }} · Gustline{% endblock %}
{% block head %}
<meta property="og:site_name" content="Gustline" />
<meta property="og:title" content="{{ page_title }}" />
<meta property="og:description" content="{{ _('Follow the ride on a map. You need no account.') }}" />
{% if card_url %}
<meta property="og:image" content="{{ card_url }}" />
<meta name="twitter:card" content="summary_large_image" />
{% endif %}
<link rel="stylesheet" href="/static/tracking/tracking.css" />
<script type="module" src="/static/tracking/page.js"></script>
{% endblock %}
{% block body %}
<main id="tracking" class="tracking" data-signal-lost-sec="{{ signal_lost_sec }}">
  <section id="map" class="map" hidden>
    <canvas role="img" aria-label="{{ _('Map with the last position and the recent trace') }}"></canvas>
    <div class="map-buttons">
      <button id="zoom-in" aria-label="{{ _('Zoom in') }}"><svg viewBox="0 0 24 24"><path d="M12 5v14M5 12h14" /></svg></button>
      <button id="zoom-out" aria-label="{{ _('Zoom out') }}"><svg viewBox="0 0 24 24"><path d="M5 12h14" /></svg></button>
      <button id="recenter" aria-label="{{ _('Back to the rider') }}">
        <svg viewBox="0 0 24 24"><circle cx="12" cy="12" r="6" /><path d="M12 2v4M12 18v4M2 12h4M18 12h4M12 12h.01" /></svg>
      </button>
    </div>
    <footer class="map-footer">
      <span id="scale" class="scale"></span>
      <span id="uncovered" hidden>{{ _("No detailed map of this area") }}</span>
      <a id="attribution" href="https://www.openstreetmap.org/copyright">{{ _("© OpenStreetMap contributors") }}</a>
    </footer>
  </section>

  <header class="brand"><img src="/static/icon.svg" alt="" width="28" height="28" />Gustline</header>

  <div class="panel">
    <p id="offline" class="notice warning" role="alert" hidden>
      {{ _("This page cannot reach Gustline, so it may be out of date. It keeps trying.") }}
    </p>
    <noscript><p class="notice warning">{{ _("Turn on JavaScript to follow the ride.") }}</p></noscript>
    <div class="card skeleton" data-status="loading"></div>

    <section class="card message" data-status="none" hidden>
      <span class="beacon"></span>
      <h1>{{ _("No live ride right now") }}</h1>
      <p>{{ _("The ride may not have started, the rider's phone may have no connection yet, or this link is no longer active.") }}</p>
      <p>{{ _("Keep this page open. It checks again every few seconds.") }}</p>
    </section>

    <section id="ride" class="ride" hidden>
      <div class="heading">
        <div><h1 id="rider-name" dir="auto"></h1><p id="sport-name" class="secondary"></p></div>
        <div role="status">
          <span class="pill live" data-status="live" hidden>{{ _("LIVE") }}</span>
          <span class="pill" data-status="paused" hidden>{{ _("Paused") }}</span>
          <span class="pill" data-status="waiting" hidden>{{ _("Waiting for GPS") }}</span>
          <span class="pill warning" data-status="signalLost timedOut" hidden>{{ _("Signal lost") }}</span>
          <span class="pill success" data-status="finished" hidden>{{ _("Finished") }}</span>
          <span class="pill warning" data-status="unknown" hidden>{{ _("Not updating") }}</span>
        </div>
      </div>

      <div id="sos" class="notice sos" role="alert" hidden>
        <p id="sos-title" class="sos-title" data-text="{{ _('SOS: %(name)s needs help', name='{name}') }}"></p>
        <p>{{ _("Gustline has not called rescuers. If you cannot reach the rider, call the emergency services.") }}</p>
      </div>
      <div class="card message" data-status="waiting" hidden>
        <span class="beacon"></span>
        <p>{{ _("The ride has started. The phone has not sent a position yet.") }}</p>
      </div>
      <p class="notice warning" data-status="signalLost" hidden>
        {{ _("No new position for over 5 minutes. The phone may be out of coverage or out of battery. If you fear for the rider, call the emergency services.") }}
      </p>
      <p class="notice warning" data-status="timedOut" hidden>
        {{ _("The phone has sent nothing for 3 days, so tracking has closed. It never reported a finish.") }}
      </p>
      <p id="finished-at" class="notice success" data-status="finished" data-text="{{ _('Finished at %(time)s', time='{time}') }}" hidden></p>

      <div id="position" class="position">
        <div class="card">
          <div class="update">
            <div><p class="label">{{ _("Last update") }}</p><p id="age" class="figure"></p></div>
            <p id="last-at" class="secondary"></p>
          </div>
          <dl class="metrics">
            <div>
              <dt><span data-status="live paused">{{ _("Speed") }}</span><span data-status="signalLost timedOut finished unknown">{{ _("Last speed") }}</span></dt>
              <dd id="speed"></dd>
            </div>
            <div><dt>{{ _("Distance") }}</dt><dd id="distance"></dd></div>
            <div><dt>{{ _("Phone battery") }}</dt><dd id="battery"></dd></div>
          </dl>
        </div>
        <div class="card">
          <div class="location">
            <div>
              <p id="accuracy" class="label" data-text="{{ _('Last position, within %(distance)s', distance='{distance}') }}"></p>
              <p id="coordinates" class="coordinates"></p>
            </div>
            <button id="copy" class="button" aria-live="polite" data-text="{{ _('Copy') }}" data-copied-text="{{ _('Copied') }}">{{ _("Copy") }}</button>
          </div>
          <a id="street-map" class="street-map" target="_blank" rel="noreferrer">{{ _("Open this position on OpenStreetMap") }}</a>
        </div>
      </div>
    </section>
  </div>
</main>
{% endblock %}
