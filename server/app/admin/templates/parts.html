{# Import these "with context": they read csrf_token. #}

{% macro csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}" />
{% endmacro %}

{# A button that posts to `action`. Other keyword arguments become hidden fields. #}
{% macro action_button(action, label, variant="secondary") %}
<form method="post" action="{{ action }}">
  {{ csrf_field() }}
  {% for name, value in kwargs.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}" />
  {% endfor %}
  <button class="button {{ variant }}">{{ label }}</button>
</form>
{% endmacro %}

{# Reveals `message` and the caller's button, as a second step before a drastic action. #}
{% macro confirmation(label, message) %}
<details class="confirmation">
  <summary class="button plain">{{ label }}</summary>
  <div class="row">
    <p>{{ message }}</p>
    {{ caller() }}
  </div>
</details>
{% endmacro %}

{% macro empty_state(title, message) %}
<div class="card empty">
  <span class="icon-circle"><span class="logo"></span></span>
  <h2>{{ title }}</h2>
  <p class="muted">{{ message }}</p>
</div>
{% endmacro %}

{% macro tab(href, label, is_current) %}
<a href="{{ href }}" {% if is_current %}aria-current="page"{% endif %}>{{ label }}</a>
{% endmacro %}

{# Keyword arguments are query parameters that the links keep. #}
{% macro pagination(page) %}
{% if page.number > 1 or page.has_next %}
<nav class="row" aria-label="Pages">
  {% if page.number > 1 %}
  <a class="button secondary" href="?{{ dict(kwargs, page=page.number - 1) | urlencode }}">Previous</a>
  {% endif %}
  <span class="muted">Page {{ page.number }}</span>
  {% if page.has_next %}
  <a class="button secondary" href="?{{ dict(kwargs, page=page.number + 1) | urlencode }}">Next</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}
