{% extends "base.html" %}
{% set heading, message = {
  "not_found": ("Page not found", "It may have been deleted, or the address may be wrong."),
  "wrong_role": ("This page is for another role", "Editors and moderators each have their own pages."),
  "invalid_csrf_token": ("This form has expired", "Nothing was changed. Open the console and try again."),
  "article_changed": ("This article has changed", "Someone else has published it, so it was not deleted."),
  "database_unavailable": ("Alongside is having trouble", "Nothing was changed. Please try again in a moment."),
}.get(code, ("That did not work", "Nothing was changed. Go back and try again.")) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<div class="card stack">
  <h1>{{ heading }}</h1>
  <p class="muted">{{ message }}</p>
  <a class="button secondary" href="/admin/">Open the console</a>
</div>
{% endblock %}
