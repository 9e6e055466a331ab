{% extends "console.html" %}
{% from "parts.html" import action_button, empty_state, pagination with context %}
{% block title %}Suspensions{% endblock %}
{% block subtitle %}A suspension closes the community to an account. It never blocks health data.{% endblock %}
{% block content %}
{% if page.rows %}
<ul class="card list">
  {% for suspension in page.rows %}
  <li class="list-row">
    <span>
      <strong>{{ suspension.display_name }}</strong>
      <span class="small">Since {{ suspension.created_at | time }}</span>
    </span>
    {{ action_button("/admin/suspensions/" ~ suspension.account_id ~ "/lift", "Lift suspension") }}
  </li>
  {% endfor %}
</ul>
{% else %}
{{ empty_state("Nobody is suspended", "You can suspend an account from a report.") }}
{% endif %}
{{ pagination(page) }}
{% endblock %}
