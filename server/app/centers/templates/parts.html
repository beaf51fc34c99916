{% from "messages.html" import ERRORS, LINKED_ROLES, ROLE_LABELS %}

{% macro render_csrf_field(csrf_token) %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{% macro format_redirect_query(redirect_uri) -%}
{% if redirect_uri %}?{{ {"redirect_uri": redirect_uri} | urlencode }}{% endif %}
{%- endmacro %}

{% macro render_error(error) %}
{% if error %}
<p class="alert alert-error" id="form-error" role="alert">
  {% if error.code == "rateLimited" %}
  {% set minute_count = (error.retry_after_seconds / 60) | round(method="ceil") | int %}
  너무 여러 번 시도했어요.
  {{ "%d분" % minute_count if minute_count < 60 else "%d시간" % (minute_count / 60) | round(method="ceil") }}
  뒤에 다시 해 주세요.
  {% else %}
  {{ ERRORS[error.code] }}
  {% endif %}
</p>
{% endif %}
{% endmacro %}

{% macro render_error_attributes(error) -%}
{% if error %} aria-invalid="true" aria-describedby="form-error"{% endif %}
{%- endmacro %}

{% macro render_email_field(email, error=none, autocomplete="username", is_readonly=false) %}
<div class="field">
  <label for="email">이메일</label>
  <input id="email" name="email" type="text" inputmode="email" value="{{ email }}" required
    maxlength="320" autocomplete="{{ autocomplete }}" autocapitalize="none" spellcheck="false"
    {{ "readonly" if is_readonly }}{{ render_error_attributes(error) }}>
</div>
{% endmacro %}

{% macro render_password_field(label, is_new, error) %}
<div class="field">
  <label for="password">{{ label }}</label>
  <div class="password">
    <input id="password" name="password" type="password" required autocapitalize="none"
      {% if is_new %}autocomplete="new-password" minlength="{{ MIN_PASSWORD_LENGTH }}"{% else %}autocomplete="current-password"{% endif %}
      {{ render_error_attributes(error) }}>
    <button type="button" class="button-plain" data-reveal="password" aria-pressed="false">보기</button>
  </div>
  {% if is_new %}
  <p class="caption">{{ MIN_PASSWORD_LENGTH }}자 이상으로 정해 주세요. 긴 문장도 좋아요.</p>
  {% endif %}
</div>
{% endmacro %}

{% macro render_avatar(picture_id, color, size="medium") %}
<span class="avatar avatar-{{ size }} tint-{{ color }}"><img src="/center/static/pictures/{{ picture_id }}.webp" alt=""></span>
{% endmacro %}

{% macro render_identity(profile, caption=none) %}
{{ render_avatar(profile.picture_id, profile.color) }}
<span class="row-text">
  <strong>{{ profile | label }}</strong>
  {% if caption %}<span class="caption">{{ caption }}</span>{% endif %}
</span>
{% endmacro %}

{% macro format_status(entry) -%}
{% if entry.device_count %}기기 {{ entry.device_count }}대에서 사용 중
{%- elif entry.profile.code_hash %}로그인한 기기 없음
{%- else %}학습 코드 없음{% endif %}
{%- endmacro %}

{% macro render_back_link(path, label) %}
<a class="back" href="/center/{{ path }}">{{ label }}</a>
{% endmacro %}

{% macro render_link_choices(roster, role, linked_ids) %}
{% set linked_role = LINKED_ROLES[role] %}
<fieldset>
  <legend>담당 {{ ROLE_LABELS[linked_role] }}</legend>
  <p class="caption">선생님은 연결된 학생에게만 과제를 내고 학습 기록을 볼 수 있어요.</p>
  <div class="choices">
    {% for entry in roster.list_entries(linked_role) %}
    <label class="row choice">
      {{ render_identity(entry.profile, entry.email) }}
      <input type="checkbox" name="linked_ids" value="{{ entry.profile.id }}" {{ "checked" if entry.profile.id in linked_ids }}>
    </label>
    {% else %}
    <p class="alert alert-info">아직 {{ ROLE_LABELS[linked_role] }}이 없어요. 추가한 뒤에 연결할 수 있어요.</p>
    {% endfor %}
  </div>
</fieldset>
{% endmacro %}

{% macro render_reissue_warning() %}
<p class="alert alert-warning">새 코드를 발급하면 이전 코드는 쓸 수 없고, 쓰던 기기에서 다시 로그인해야 해요. 학습 기록과 설정은 그대로 남아요.</p>
{% endmacro %}
