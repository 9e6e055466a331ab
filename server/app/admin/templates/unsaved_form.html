{% extends "base.html" %}
{% from "forms.html" import text_field %}
{% from "parts.html" import csrf_field with context %}
{% set message, can_retry = {
  "signed_in": ("You are signed in again, and your text is as you left it.", true),
  "invalid_csrf_token": ("Your sign-in has changed since you opened the editor. Please try again.", true),
  "database_unavailable": ("Alongside is having trouble. Please try again in a moment.", true),
  "not_found": ("Someone has deleted this draft. Copy your text into a new article.", false),
  "wrong_role": ("Only editors can save this. Copy your text before you leave.", false),
}.get(code, ("That did not work. Copy your text before you leave.", false)) %}
{% set text_fields = {
  "title": ("Title", none),
  "summary": ("Summary", 3),
  "body": ("Text", 10),
  "description": ("Description", 6),
  "url": ("Link", none),
} %}
{% block title %}Your text is not saved yet{% endblock %}
{% block content %}
<form class="card stack" method="post" action="{{ form.path }}">
  <h1>{{ self.title() }}</h1>
  <p class="banner {{ "warning" if code != "signed_in" else "" }}" role="status">{{ message }}</p>
  {{ csrf_field() }}
  {% for name, value in form.fields.items() %}
  {% if name in text_fields %}
  {{ text_field(name, text_fields[name][0], value, rows=text_fields[name][1]) }}
  {% else %}
  <input type="hidden" name="{{ name }}" value="{{ value }}" />
  {% endif %}
  {% endfor %}
  {% if can_retry %}
  <button class="button">{{ {"preview": "Preview", "draft": "Save as a draft"}.get(form.fields.get("intent"), "Publish") }}</button>
  {% else %}
  <a class="button secondary" href="/admin/" target="_blank">Open the console in a new tab</a>
  {% endif %}
</form>
{% endblock %}
