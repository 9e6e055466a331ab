{% extends "console.html" %}
{% from "parts.html" import empty_state, pagination with context %}
{% block title %}Articles{% endblock %}
{% block subtitle %}Published articles appear under News in the app.{% endblock %}
{% block action %}<a class="button" href="/admin/articles/new">New article</a>{% endblock %}
{% block content %}
{% if page.rows %}
<ul class="card list">
  {% for article in page.rows %}
  <li>
    <a class="list-row" href="/admin/articles/{{ article.id }}">
      <span>
        <strong>{{ article.title }}</strong>
        <span class="small">{{ labels.CATEGORY_LABELS[article.category] }} · Saved {{ article.updated_at | time }}</span>
      </span>
      {% if article.is_published %}
      <span class="badge accent">Published</span>
      {% else %}
      <span class="badge warning">Draft</span>
      {% endif %}
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ empty_state("No articles yet", "Write the first one. It stays a draft until you publish it.") }}
{% endif %}
{{ pagination(page) }}
{% endblock %}
