{% extends "console.html" %}
{% from "cases.html" import post_card with context %}
{% from "parts.html" import empty_state with context %}
{% block title %}Hidden posts{% endblock %}
{% block subtitle %}The newest {{ max_case_count }} posts and replies that moderators have hidden.{% endblock %}
{% block content %}
{% for case in post_cases %}
{{ post_card(case) }}
{% else %}
{{ empty_state("Nothing is hidden", "What you hide is kept here, so that you can restore it.") }}
{% endfor %}
{% endblock %}
