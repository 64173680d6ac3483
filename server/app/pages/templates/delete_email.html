{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p class="lead">We’ll email you a code first, to make sure it’s you.</p>
<form class="card" method="post" action="/account/delete">
  <label for="email">Email address</label>
  <input
    id="email"
    name="email"
    type="email"
    value="{{ email }}"
    autocomplete="email"
    maxlength="254"
    required
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}
  />
  {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
  <button>Email me a code</button>
</form>
<section class="card">
  <h2>Before you go</h2>
  <p>Your email address, sign-ins and premium access are removed for good.</p>
  <p>Your journal and practice history stay on your phone.</p>
  <p><strong>This doesn’t cancel a subscription.</strong> Cancel that in your app store.</p>
</section>
{% endblock %}
