FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY houma houma
RUN poetry install --only-root

FROM python:3.11-slim
RUN useradd --uid 10001 houma && install -d -o houma /uploads
WORKDIR /app
COPY --from=build /app .
COPY alembic.ini ./
COPY migrations migrations
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 UPLOADS_DIRECTORY=/uploads
USER houma
VOLUME /uploads
EXPOSE 8000
# The same image runs `alembic upgrade head`, `houma worker` and `houma beat`.
CMD ["houma", "api", "--host", "0.0.0.0"]
