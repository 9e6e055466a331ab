{% extends "console.html" %}
{% from "parts.html" import action_button, empty_state, pagination, tab with context %}
{% block title %}Feedback{% endblock %}
{% block subtitle %}Sent from Get Involved, without a name. The sender sees when it is handled.{% endblock %}
{% block content %}
<nav class="tabs" aria-label="State">
  {{ tab("/admin/feedback", "New", not is_handled) }}
  {{ tab("/admin/feedback?handled=true", "Handled", is_handled) }}
</nav>
{% for item in items %}
<article class="card stack">
  <div class="row card-header">
    <h2>{{ labels.TOPIC_LABELS[item.topic] }}</h2>
    <span class="small">{{ item.created_at | time }}</span>
  </div>
  <p class="member-text">{{ item.text }}</p>
  {{ action_button("/admin/feedback/" ~ item.id, "Reopen" if is_handled else "Mark as handled", is_handled=not is_handled) }}
</article>
{% else %}
{% if is_handled %}
{{ empty_state("Nothing handled yet", "Feedback moves here when you mark it as handled.") }}
{% else %}
{{ empty_state("No new feedback", "What members send will appear here.") }}
{% endif %}
{% endfor %}
{{ pagination(page, handled=is_handled) }}
{% endblock %}
