<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  {# Mail clients drop style sheets, so every rule is inline. #}
  <body style="margin: 0; padding: 24px 16px; background: #f1f5f7; color: #0a1f2b; font: 16px/1.5 Inter, Helvetica, Arial, sans-serif">
    <div style="max-width: 520px; margin: 0 auto; overflow: hidden; border-radius: 20px; background: #ffffff">
      <div style="padding: 20px 28px; background: #06121a; color: #edf5f8; font-size: 24px; font-weight: 700">Gustline</div>
      <div style="height: 5px; background: #c9f455 linear-gradient(90deg, #4a58dd, #26d1cb, #82fd5b, #fdbb27, #d93c10)"></div>
      <div style="padding: 28px">
        <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 1.25">{{ subject }}</h1>
        {% for paragraph in paragraphs %}<p style="margin: 0 0 14px; white-space: pre-line">{{ paragraph }}</p>{% endfor %}
        {% if action %}
        <a href="{{ action.url }}" style="display: inline-block; margin-top: 8px; padding: 14px 24px; border-radius: 14px; background: #c9f455; color: #0a1f2b; font-weight: 600; text-decoration: none">{{ action.label }}</a>
        {% endif %}
      </div>
    </div>
    {% if unsubscribe_url %}
    <p style="font-size: 13px; text-align: center"><a href="{{ unsubscribe_url }}" style="color: #4f6472">{{ _("Unsubscribe") }}</a></p>
    {% endif %}
  </body>
</html>
