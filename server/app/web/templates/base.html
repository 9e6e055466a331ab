<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Alongside</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/site.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}
    <main class="narrow stack">
      <p class="brand"><span class="logo"></span>Alongside</p>
      {% block content %}{% endblock %}
    </main>
    {% endblock %}
  </body>
</html>
