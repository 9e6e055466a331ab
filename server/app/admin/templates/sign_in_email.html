{% extends "base.html" %}
{% from "forms.html" import text_field %}
{% from "parts.html" import csrf_field with context %}
{% block title %}Staff sign-in{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/admin/sign-in">
  <h1>Staff sign-in</h1>
  <p class="muted">For editors and moderators. Members sign in with the Alongside app.</p>
  {{ csrf_field() }}
  {{ text_field("email", "Email address", email, error, type="email", autocomplete="email", required="") }}
  <button class="button">Send code</button>
</form>
{% endblock %}
