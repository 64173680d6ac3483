{% if support_email %}
<section class="card">
  <h2>Questions</h2>
  <p>Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
</section>
{% endif %}
