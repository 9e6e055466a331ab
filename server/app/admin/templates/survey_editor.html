{% extends "console.html" %}
{% from "forms.html" import text_field %}
{% from "parts.html" import csrf_field with context %}
{% block title %}New invitation{% endblock %}
{% block subtitle %}Only members who opted in will see it, under Get Involved.{% endblock %}
{% block content %}
<form class="card stack invitation-form" method="post" action="/admin/surveys/new">
  {{ csrf_field() }}
  {{ text_field("title", "Title", form.title, errors.get("title")) }}
  {{ text_field(
    "description", "Description", form.description, errors.get("description"),
    "Say who runs the survey, what it is for and how long it takes.", rows=4
  ) }}
  {{ text_field("url", "Link", form.url, errors.get("url"), "It must start with https://", inputmode="url") }}
  <div class="row">
    <button class="button">Publish invitation</button>
    <a class="button plain" href="/admin/surveys">Cancel</a>
  </div>
</form>
{% endblock %}
