{% extends "console.html" %}
{% from "parts.html" import action_button, confirmation, empty_state, pagination with context %}
{% block title %}Surveys{% endblock %}
{% block subtitle %}
{{ opted_in_count }} {{ "profile has" if opted_in_count == 1 else "profiles have" }} opted in to invitations.
{% endblock %}
{% block action %}<a class="button" href="/admin/surveys/new">New invitation</a>{% endblock %}
{% block content %}
{% for invitation in page.rows %}
<article class="card stack">
  <div class="row card-header">
    <h2>{{ invitation.title }}</h2>
    {% if invitation.closed_at %}
    <span class="badge">Closed</span>
    {% else %}
    <span class="badge accent">Open</span>
    {% endif %}
    <span class="small">{{ (invitation.closed_at or invitation.published_at) | time }}</span>
  </div>
  <p class="member-text">{{ invitation.description }}</p>
  <p><a href="{{ invitation.url }}" rel="noreferrer">{{ invitation.url }}</a></p>
  {% if not invitation.closed_at %}
  {% call confirmation("Close…", "Members will no longer see it. It cannot be reopened.") %}
  {{ action_button("/admin/surveys/" ~ invitation.id ~ "/close", "Close invitation", "danger") }}
  {% endcall %}
  {% endif %}
</article>
{% else %}
{{ empty_state("No invitations yet", "Publish one to invite the members who opted in.") }}
{% endfor %}
{{ pagination(page) }}
{% endblock %}
