{% extends "base.html" %}
{% from "parts.html" import csrf_field with context %}
{% block content %}
<form class="card stack" method="post" action="{% block action %}{% endblock %}">
  <h1>{{ self.title() }}</h1>
  {{ csrf_field() }}
  {% if unsaved_form %}
  <p class="banner warning" role="status">Your session has ended. Sign in on this page to get your unsaved text back.</p>
  <input type="hidden" name="unsaved_form" value="{{ unsaved_form.model_dump_json() }}" />
  {% endif %}
  {% block step %}{% endblock %}
</form>
{% endblock %}
