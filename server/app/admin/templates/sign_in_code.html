{% extends "base.html" %}
{% from "forms.html" import text_field %}
{% from "parts.html" import csrf_field with context %}
{% block title %}Check your email{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/admin/sign-in/code">
  <h1>Check your email</h1>
  <p class="muted">If {{ email }} belongs to a staff member, a 6-digit code is on its way.</p>
  {{ csrf_field() }}
  <input type="hidden" name="email" value="{{ email }}" />
  {{ text_field("code", "Code", error=error, inputmode="numeric", autocomplete="one-time-code", required="") }}
  <button class="button">Sign in</button>
  <button class="button secondary" formaction="/admin/sign-in" formnovalidate>Send a new code</button>
  <a class="button plain" href="/admin/sign-in">Use another address</a>
</form>
{% endblock %}
