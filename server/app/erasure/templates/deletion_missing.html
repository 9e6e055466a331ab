{% extends "deletion.html" %}
{% block step %}
<h1>There is no account to delete</h1>
<p class="muted">{{ email }} has no Alongside account. Your family may have used another address.</p>
<a class="button secondary" href="/delete-account">Try another address</a>
{% endblock %}
