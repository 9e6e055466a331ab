{% extends "deletion.html" %}
{% from "forms.html" import text_field %}
{% block step %}
<h1>Delete your account</h1>
<p>You do not need the app or your recovery phrase, only your email.</p>
<section class="card stack">
  <h2>What is deleted</h2>
  <p>Every profile with its health data, posts, pictures, chats and feedback, and your email address. Your phones erase their copy when they next go online.</p>
  <p>Your profiles go at once, and everything else within 30 days. To keep a copy, export your data in the app’s Settings first.</p>
</section>
<form class="stack" method="post" action="/delete-account">
  {{ text_field("email", "Email address", email, error, "We will email you a 6-digit code.", type="email", autocomplete="email", maxlength=254, required="") }}
  <button class="button">Send code</button>
</form>
{% endblock %}
