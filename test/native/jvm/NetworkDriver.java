import static java.nio.charset.StandardCharsets.UTF_8;

import app.belfry.network.BelfryNetwork;
import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.net.URLDecoder;
import java.net.URLEncoder;
import java.util.HashMap;
import java.util.Map;
import java.util.StringJoiner;

/** Takes BelfryModule's role on a JVM. Each line of stdin and stdout is a URL-encoded form. */
public final class NetworkDriver {
  private static final BelfryNetwork NETWORK =
      new BelfryNetwork(
          (callId, kind, text) -> printForm(Map.of("callId", callId, "kind", kind, "text", text)));

  public static void main(String[] args) {
    new BufferedReader(new InputStreamReader(System.in, UTF_8))
        .lines()
        .forEach(line -> runCommand(parseForm(line)));
    System.exit(0);
  }

  private static void runCommand(Map<String, String> form) {
    String callId = form.get("callId");
    switch (form.get("command")) {
      case "request" ->
          NETWORK
              .request(
                  callId,
                  form.get("method"),
                  form.get("url"),
                  parseForm(form.get("headers")),
                  form.get("body"),
                  form.get("pin"),
                  Long.parseLong(form.get("timeoutMs")),
                  Integer.parseInt(form.get("maxBytes")),
                  Boolean.parseBoolean(form.get("sendOnce")))
              .thenAccept(reply -> printForm(Map.of("callId", callId, "reply", reply.toMap())));
      case "openSocket" ->
          NETWORK.openSocket(
              callId,
              form.get("url"),
              form.get("subprotocol"),
              parseForm(form.get("headers")),
              form.get("pin"));
      case "sendMessage" -> NETWORK.sendMessage(callId, form.get("text"));
      case "cancelCall" -> NETWORK.cancelCall(callId);
      default -> throw new IllegalArgumentException("Unknown command " + form.get("command"));
    }
  }

  private static Map<String, String> parseForm(String text) {
    Map<String, String> form = new HashMap<>();
    for (String field : text.split("&")) {
      String[] parts = field.split("=", 2);
      if (parts.length == 2) {
        form.put(URLDecoder.decode(parts[0], UTF_8), URLDecoder.decode(parts[1], UTF_8));
      }
    }
    return form;
  }

  private static String formatForm(Map<?, ?> form) {
    StringJoiner fields = new StringJoiner("&");
    form.forEach((name, value) -> fields.add(encodeValue(name) + "=" + encodeValue(value)));
    return fields.toString();
  }

  private static String encodeValue(Object value) {
    String text = value instanceof Map<?, ?> form ? formatForm(form) : value.toString();
    return URLEncoder.encode(text, UTF_8);
  }

  private static void printForm(Map<?, ?> form) {
    System.out.println(formatForm(form));
  }
}
