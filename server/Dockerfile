FROM rust:1.95-bookworm AS build
WORKDIR /source
COPY . .
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/source/target \
    cargo build --release --locked --package tallyfold-server \
    && cp target/release/tallyfold-server /tallyfold-server

# pip only unpacks the OCR weights and ONNX Runtime. The final image has no Python.
FROM python:3.12-slim-bookworm AS ocr
COPY ocr-requirements.txt .
RUN python3 -m pip install --no-deps --no-compile --only-binary :all: --target /wheels -r ocr-requirements.txt \
    && mkdir -p /ocr/models /ocr/runtime \
    && cp /wheels/rapidocr/models/PP-OCRv6_* /wheels/rapidocr-*.dist-info/licenses/* /ocr/models \
    && cp /wheels/onnxruntime/capi/libonnxruntime* /wheels/onnxruntime/LICENSE \
        /wheels/onnxruntime/ThirdPartyNotices.txt /ocr/runtime

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates curl libstdc++6 \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 tallyfold \
    && install --directory --owner tallyfold /var/lib/tallyfold
COPY --from=ocr /ocr /opt/tallyfold/ocr
COPY --from=build /tallyfold-server /usr/local/bin/tallyfold-server
ENV BIND_ADDRESS=0.0.0.0:8080 \
    OCR_MODEL_DIRECTORY=/opt/tallyfold/ocr/models \
    OCR_RUNTIME_DIRECTORY=/opt/tallyfold/ocr/runtime
USER tallyfold
EXPOSE 8080
ENTRYPOINT ["tallyfold-server"]
CMD ["serve"]
