#include <libsecret/secret.h>

#include "core/handle.h"
#include "view/topics.h"

namespace tonekiln {
namespace {

constexpr char LIBRARY_ATTRIBUTE[] = "library";

void throw_if_failed(GError* error) {
  const Handle<GError, g_error_free> owned_error(error);
  if (error) throw std::runtime_error(error->message);
}

class Keyring {
 public:
  explicit Keyring(std::string library) : library_(std::move(library)) {}

  Message load_secret(const Message&) const {
    GError* error = nullptr;
    const Handle<char, secret_password_free> secret(secret_password_lookup_sync(
        schema_.get(), nullptr, &error, LIBRARY_ATTRIBUTE, library_.c_str(), nullptr));
    throw_if_failed(error);
    return {{{"secret", secret ? Json(secret.get()) : Json()}}};
  }

  Message store_secret(const Message& request) const {
    const std::string secret = request.fields.at("secret");
    GError* error = nullptr;
    secret_password_store_sync(schema_.get(), SECRET_COLLECTION_DEFAULT, "Tonekiln sign-in",
                               secret.c_str(), nullptr, &error, LIBRARY_ATTRIBUTE, library_.c_str(),
                               nullptr);
    throw_if_failed(error);
    return {};
  }

  Message clear_secret(const Message&) const {
    GError* error = nullptr;
    secret_password_clear_sync(schema_.get(), nullptr, &error, LIBRARY_ATTRIBUTE, library_.c_str(),
                               nullptr);
    throw_if_failed(error);
    return {};
  }

 private:
  const std::string library_;
  const Handle<SecretSchema, secret_schema_unref> schema_{
      secret_schema_new("app.tonekiln.Session", SECRET_SCHEMA_NONE, LIBRARY_ATTRIBUTE,
                        SECRET_SCHEMA_ATTRIBUTE_STRING, nullptr)};
};

}  // namespace

Topic create_keyring_topic(const std::filesystem::path& library_directory) {
  const auto keyring = std::make_shared<Keyring>(library_directory.string());
  return {
      {"load", bind_method(keyring, &Keyring::load_secret)},
      {"store", bind_method(keyring, &Keyring::store_secret)},
      {"clear", bind_method(keyring, &Keyring::clear_secret)},
  };
}

}  // namespace tonekiln
