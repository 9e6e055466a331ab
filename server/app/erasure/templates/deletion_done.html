{% extends "deletion.html" %}
{% block step %}
<h1>Your account is deleted</h1>
<p>Your profiles and health data are gone, and everything else follows within 30 days. Your phones erase their copy when they next go online.</p>
{% endblock %}
