{% extends "deletion.html" %}
{% from "forms.html" import text_field %}
{% block step %}
<h1>Check your email</h1>
<p class="muted">We sent a 6-digit code to {{ email }}. It works for 10 minutes.</p>
<p class="banner danger">This deletes the account for everyone in your family. It cannot be undone.</p>
<form class="stack" method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}" />
  {{ text_field("code", "Code", error=error, inputmode="numeric", autocomplete="one-time-code", maxlength=20, required="") }}
  <button class="button danger">Delete account for good</button>
  <button class="button secondary" formaction="/delete-account" formnovalidate>Send a new code</button>
  <a class="button plain" href="/delete-account">Use another address</a>
</form>
{% endblock %}
