{% extends "base.html" %}
{% from "parts.html" import csrf_field with context %}
{% block head %}<link rel="stylesheet" href="/admin/static/console.css" />{% endblock %}
{% block body %}
<div class="console">
  <header class="sidebar">
    <p class="brand"><span class="logo"></span>Alongside</p>
    <nav aria-label="Console">
      {% for href, label in sections.items() %}
      <a href="{{ href }}" {% if path.startswith(href) %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    <form class="account" method="post" action="/admin/sign-out">
      {{ csrf_field() }}
      <p class="small"><strong>{{ staff.role | capitalize }}</strong> {{ staff.email }}</p>
      <button class="button plain">Sign out</button>
    </form>
  </header>
  <main class="stack">
    <div class="page-header">
      <div>
        <h1>{{ self.title() }}</h1>
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      {% block action %}{% endblock %}
    </div>
    {% if notice in labels.ACTION_LABELS %}
    <p class="banner" role="status">{{ labels.ACTION_LABELS[notice] }}</p>
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
