{% extends "deletion.html" %}
{% from "forms.html" import text_field %}
{% block step %}
<h1>Delete your account</h1>
<p class="muted">You do not need the app or your recovery phrase, only your email.</p>
<h2>What happens</h2>
<ul class="bullets">
  <li>Your email address and every profile go at once, with their health data, posts, pictures, chats and feedback.</li>
  <li>Your phones erase their copy when they next go online.</li>
  <li>Everything else, including our backups, follows within 30 days.</li>
</ul>
<p class="banner warning">To keep a copy, export your data in the app’s Settings first.</p>
<form class="stack" method="post" action="/delete-account">
  {{ text_field("email", "Email address", email, error, "We will email you a 6-digit code.", type="email", autocomplete="email", maxlength=254, required="") }}
  <button class="button">Send code</button>
</form>
{% endblock %}
