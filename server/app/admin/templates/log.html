{% extends "console.html" %}
{% from "parts.html" import empty_state, pagination with context %}
{% block title %}Action log{% endblock %}
{% block subtitle %}What {{ staff.role }}s have done, newest first.{% endblock %}
{% block content %}
{% if page.rows %}
<ul class="card list">
  {% for entry in page.rows %}
  <li class="list-row">
    <span>
      <strong>{{ labels.ACTION_LABELS[entry.action] }}</strong>
      <span>{{ entry.target_label }}</span>
      <span class="small">{{ entry.staff_email }} · {{ entry.created_at | time }}</span>
      <span class="small">Reference {{ entry.target_id }}</span>
    </span>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ empty_state("Nothing yet", "Every action in this console is recorded here.") }}
{% endif %}
{{ pagination(page) }}
{% endblock %}
