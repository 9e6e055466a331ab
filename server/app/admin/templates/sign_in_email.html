{% extends "sign_in.html" %}
{% from "forms.html" import text_field %}
{% block title %}Staff sign-in{% endblock %}
{% block action %}/admin/sign-in{% endblock %}
{% block step %}
<p class="muted">For editors and moderators. Members sign in with the Alongside app.</p>
{{ text_field("email", "Email address", email, error, type="email", autocomplete="email", required="") }}
<button class="button">Send code</button>
{% endblock %}
