{% extends "base.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
<p class="lead">We sent a code to <strong>{{ email }}</strong>. It works for 10 minutes.</p>
<form class="card" method="post" action="/account/delete/confirm">
  <input type="hidden" name="email" value="{{ email }}" />
  <label for="code">6-digit code</label>
  <input
    id="code"
    class="code"
    name="code"
    value="{{ code }}"
    inputmode="numeric"
    autocomplete="one-time-code"
    required
    autofocus
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}
  />
  {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
  <p>Deleting your account can’t be undone.</p>
  <button class="danger">Delete my account</button>
  <button class="secondary" formaction="/account/delete" formnovalidate name="is_resend" value="true">
    Send a new code
  </button>
</form>
{% endblock %}
