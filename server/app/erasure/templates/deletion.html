{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<div class="card stack">{% block step %}{% endblock %}</div>
{% if operator_email %}
<p class="small">Need help? Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
{% endif %}
{% endblock %}
