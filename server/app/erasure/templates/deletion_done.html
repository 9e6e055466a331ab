{% extends "deletion.html" %}
{% block step %}
<span class="icon-circle"><span class="check"></span></span>
<h1>Your account is deleted</h1>
<p class="muted">Your profiles and health data are gone, and everything else follows within 30 days. Your phones erase their copy when they next go online.</p>
{% endblock %}
