{# The cards of reported content. Import these "with context". #}
{% from "parts.html" import action_button, confirmation with context %}

{% macro report_list(reports) %}
{% if reports %}
<ul class="reports" aria-label="Reports">
  {% for report in reports %}
  <li>
    <strong>{{ labels.REASON_LABELS[report.reason] }}</strong>
    <span class="small">{{ report.created_at | time }}</span>
    {% if report.note %}<p class="member-text">{{ report.note }}</p>{% endif %}
  </li>
  {% endfor %}
</ul>
{% endif %}
{% endmacro %}

{% macro suspend_control(action) %}
{% call confirmation("Suspend account…", "All its profiles lose the wall, chats and Nearby. Their health data stays available to them.") %}
{{ action_button(action, "Suspend from the community", "danger", return_path=path) }}
{% endcall %}
{% endmacro %}

{% macro post_card(case) %}
{% set case_path = "/admin/reports/posts/" ~ case.post_id %}
<article class="card stack">
  <div class="row card-header">
    <h2>{{ "Reply" if case.is_reply else "Post" }} by {{ case.author_name }}</h2>
    {% if case.status == "pending_review" %}
    <span class="badge warning">Hidden until reviewed</span>
    {% elif case.status == "visible" %}
    <span class="badge">Still visible</span>
    {% endif %}
    {% if case.is_author_suspended %}<span class="badge danger">Suspended</span>{% endif %}
    <span class="small">{{ case.created_at | time }}</span>
  </div>
  <p class="member-text">{{ case.text }}</p>
  {% if case.image_ids %}
  <div class="row images">
    {% for image_id in case.image_ids %}
    <a href="/admin/reports/images/{{ image_id }}?size=full">
      <img src="/admin/reports/images/{{ image_id }}?size=thumbnail" alt="Photo {{ loop.index }} of the post" loading="lazy" />
    </a>
    {% endfor %}
  </div>
  {% endif %}
  {{ report_list(case.reports) }}
  <div class="row">
    {{ action_button(case_path ~ "/restore", "Keep visible" if case.status == "visible" else "Restore", return_path=path) }}
    {% if case.status != "removed" %}{{ action_button(case_path ~ "/hide", "Hide", "danger") }}{% endif %}
    {% if not case.is_author_suspended %}{{ suspend_control(case_path ~ "/suspend") }}{% endif %}
  </div>
</article>
{% endmacro %}

{% macro chat_card(case) %}
{% set case_path = "/admin/reports/chats/" ~ case.report_id %}
<article class="card stack">
  <div class="row card-header">
    <h2>Chat with {{ case.reported_name }}</h2>
    {% if case.is_reported_suspended %}<span class="badge danger">Suspended</span>{% endif %}
    <span class="small">Reported by {{ case.reporter_name }}</span>
  </div>
  {% if case.messages %}
  <ol class="messages" aria-label="Disclosed messages">
    {% for message in case.messages %}
    <li {% if message.is_from_reported_member %}class="reported"{% endif %}>
      <span class="small">
        {{ case.reported_name if message.is_from_reported_member else case.reporter_name }} · {{ message.sent_at | time }}
      </span>
      <p class="member-text">{{ message.text }}</p>
    </li>
    {% endfor %}
  </ol>
  <p class="small">
    Chats are end-to-end encrypted. The senders and times are verified; the wording comes from the reporter’s phone.
  </p>
  {% else %}
  <p class="muted">The reporter disclosed no messages.</p>
  {% endif %}
  {{ report_list([case.report]) }}
  <div class="row">
    {{ action_button(case_path ~ "/close", "Close and delete report") }}
    {% if not case.is_reported_suspended %}{{ suspend_control(case_path ~ "/suspend") }}{% endif %}
  </div>
</article>
{% endmacro %}
