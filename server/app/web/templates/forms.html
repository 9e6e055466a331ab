{# A labelled input, or a textarea if `rows` is given. Other keyword arguments become attributes. #}
{% macro text_field(name, label, value="", error=none, hint=none, rows=none) %}
{% set attributes = dict(kwargs, id=name, name=name) %}
{% set description = {
  "aria-invalid": "true" if error else none,
  "aria-describedby": name ~ "-description" if error or hint else none,
} %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {% if rows %}
  <textarea rows="{{ rows }}"{{ attributes | xmlattr }}{{ description | xmlattr }}>{{ value }}</textarea>
  {% else %}
  <input value="{{ value }}"{{ attributes | xmlattr }}{{ description | xmlattr }} />
  {% endif %}
  {% if error %}
  <p id="{{ name }}-description" class="error" role="alert">{{ error }}</p>
  {% elif hint %}
  <p id="{{ name }}-description" class="small">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}
