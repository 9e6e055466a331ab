{% extends "console.html" %}
{% from "cases.html" import chat_card, post_card with context %}
{% from "parts.html" import empty_state with context %}
{% block title %}Reports{% endblock %}
{% block subtitle %}Once you restore a post, the same reporters cannot hide it again.{% endblock %}
{% block content %}
{% for case in post_cases %}{{ post_card(case) }}{% endfor %}
{% for case in chat_cases %}{{ chat_card(case) }}{% endfor %}
{% if not post_cases and not chat_cases %}
{{ empty_state("Nothing to review", "Reported posts, replies and chats will appear here.") }}
{% elif max_case_count in (post_cases | length, chat_cases | length) %}
<p class="muted">More reports may appear as you review these.</p>
{% endif %}
{% endblock %}
