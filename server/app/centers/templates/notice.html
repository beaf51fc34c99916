{% from "messages.html" import NOTICES %}
{% if notice in NOTICES and not error %}
<p class="alert alert-{{ 'warning' if notice == 'sessionExpired' else 'success' }}" role="status">{{ NOTICES[notice] }}</p>
{% endif %}
