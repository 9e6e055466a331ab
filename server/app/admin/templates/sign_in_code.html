{% extends "sign_in.html" %}
{% from "forms.html" import text_field %}
{% block title %}Check your email{% endblock %}
{% block action %}/admin/sign-in/code{% endblock %}
{% block step %}
<p class="muted">If {{ email }} belongs to a staff member, a 6-digit code is on its way.</p>
<input type="hidden" name="email" value="{{ email }}" />
{{ text_field("code", "Code", error=error, inputmode="numeric", autocomplete="one-time-code", required="") }}
<button class="button">Sign in</button>
<button class="button secondary" formaction="/admin/sign-in" formnovalidate>Send a new code</button>
<button class="button plain" formaction="/admin/sign-in/restart" formnovalidate>Use another address</button>
{% endblock %}
