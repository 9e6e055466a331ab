{% extends "console.html" %}
{% from "forms.html" import text_field %}
{% from "parts.html" import action_button, confirmation, csrf_field with context %}
{% set is_published = article and article.is_published %}
{% block title %}{{ "Edit article" if article else "New article" }}{% endblock %}
{% block subtitle %}
{% if is_published %}Published {{ article.published_at | time }}{% else %}A draft, which members cannot see.{% endif %}
{% endblock %}
{% block content %}
{% if "revision" in errors %}
<p class="banner warning" role="alert">
  {{ errors.revision }} <a href="{{ path }}" target="_blank">Open their version in a new tab</a>
</p>
{% endif %}
{% if is_unsaved and not errors %}
<p class="banner warning" role="status">Your changes are not saved yet. <a href="#preview">See the preview</a></p>
{% endif %}
<div class="columns">
  <form class="card stack" method="post" action="{{ path }}">
    {{ csrf_field() }}
    <input type="hidden" name="revision" value="{{ form.revision }}" />
    {{ text_field("title", "Title", form.title, errors.get("title")) }}
    {{ text_field("summary", "Summary", form.summary, errors.get("summary"), "One or two sentences for the list.", rows=2) }}
    <div class="field">
      <label for="category">Category</label>
      <select id="category" name="category">
        {% for value, label in labels.CATEGORY_LABELS.items() %}
        <option value="{{ value }}" {% if value == form.category %}selected{% endif %}>{{ label }}</option>
        {% endfor %}
      </select>
    </div>
    {{ text_field(
      "body", "Text", form.body, errors.get("body"),
      "Markdown: ## heading, **bold**, - list, > quote, [link](https://…). No images or HTML.",
      rows=12
    ) }}
    <div class="row action-bar">
      {# The first button is the one that Enter presses. #}
      <button class="button secondary" name="intent" value="preview">Preview</button>
      <button class="button secondary" name="intent" value="draft">{{ "Unpublish" if is_published else "Save draft" }}</button>
      <button class="button" name="intent" value="publish">{{ "Publish changes" if is_published else "Publish" }}</button>
    </div>
  </form>
  <section id="preview" class="card preview" aria-label="Preview">
    {% if form.title or form.body %}
    <p class="caption">{{ labels.CATEGORY_LABELS.get(form.category, "") }}</p>
    <p class="preview-title">{{ form.title }}</p>
    <p class="preview-summary">{{ form.summary }}</p>
    <hr />
    {{ form.body | markdown }}
    {% else %}
    <p class="muted empty">Choose Preview to see the article as members will.</p>
    {% endif %}
  </section>
</div>
{% if article and not is_published %}
{% call confirmation("Delete draft…", "This cannot be undone.") %}
{{ action_button(path ~ "/delete", "Delete draft", "danger") }}
{% endcall %}
{% endif %}
{% endblock %}
